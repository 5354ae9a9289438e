import {
  shopChangeSchema,
  shopInfoSchema,
  type ShopChange,
  type ShopInfo,
} from '@gold-shop/core/shop/schemas';
import { useEffect, useRef } from 'react';
import { toFailure } from '../../api/failure';
import { shopInfoApi } from '../../api/shopInfo';
import { useEditConflict, type ConflictState } from '../../components/form/useEditConflict';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { showRefusedFields, useSchemaForm } from '../../components/form/useSchemaForm';
import { usePrompts } from '../../components/Prompts';
import { useWords } from '../../i18n/useWords';
import { useAppDispatch } from '../../store/hooks';
import { refreshPrices } from '../../store/prices';
import {
  changedParts,
  mergeShopValues,
  toShopChange,
  toShopValues,
  withOwnSaves,
  type ShopForm,
  type ShopValues,
} from './shopValues';

interface ShopEditing extends ConflictState<ShopValues> {
  form: ShopForm;
  save(): void;
  saving: boolean;
  error: unknown;
}

export function useShopForm(info: ShopInfo): ShopEditing {
  const { t } = useWords();
  const { toast } = usePrompts();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(shopChangeSchema, toShopValues(info), toShopChange);
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const [change, { error, isLoading }] = shopInfoApi.useChangeShopInfoMutation();
  const { conflict, scrollRef, mergeWith } = useEditConflict(form, mergeShopValues);
  // Saves that failed, but may have been stored all the same.
  const unconfirmed = useRef<ShopChange[]>([]);

  // The form opens on cached details, and takes newer ones as long as nothing is typed.
  useEffect(() => {
    if (!isDirty && info.version > form.getValues('version')) form.reset(toShopValues(info));
  }, [form, info, isDirty]);

  const send = async (input: ShopChange): Promise<void> => {
    const reply = await change(input);
    if (reply.error) {
      const { data: current } = shopInfoSchema.safeParse(toFailure(reply.error).current);
      if (current) return settleConflict(input, current);
      unconfirmed.current.push(input);
      return showRefusedFields(form, reply.error);
    }
    // The price board includes the notice and the shop's name.
    void dispatch(refreshPrices());
    toast(t('common.saved'));
    leave();
  };

  const settleConflict = async (input: ShopChange, current: ShopInfo): Promise<void> => {
    const base = withOwnSaves(form.formState.defaultValues as ShopValues, current, unconfirmed.current);
    const stored = toShopValues(current);
    if (changedParts(base, stored).length === 0) return send({ ...input, version: current.version });
    mergeWith(stored, base);
  };

  const save = (): void => void form.handleSubmit(send)();

  return { form, save, saving: isLoading, error, conflict, scrollRef };
}
