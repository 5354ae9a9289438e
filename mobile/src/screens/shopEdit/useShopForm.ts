import { shopChangeSchema, shopInfoSchema, type ShopInfo } from '@gold-shop/core/shop/schemas';
import { useEffect, useState } from 'react';
import { get } from 'react-hook-form';
import { toFailure } from '../../api/failure';
import { shopInfoApi } from '../../api/shopInfo';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { showRefusedFields, useSchemaForm } from '../../components/form/useSchemaForm';
import { usePrompts } from '../../components/Prompts';
import { useWords } from '../../i18n/useWords';
import { useAppDispatch } from '../../store/hooks';
import { refreshPrices } from '../../store/prices';
import {
  changedParts,
  toShopChange,
  toShopValues,
  type DayValues,
  type ShopForm,
  type ShopPart,
} from './shopValues';

/** A part that someone else saved while this form was open. */
export interface OtherEdit {
  part: ShopPart;
  value: string | string[] | DayValues;
  /** This form holds something else for it. */
  clashes: boolean;
}

/** Moves the form onto the record as it now stands, keeping what was typed. */
function catchUp(form: ShopForm, current: ShopInfo): OtherEdit[] {
  const [started, typed, theirs] = [
    form.formState.defaultValues ?? {},
    form.getValues(),
    toShopValues(current),
  ];
  const mine = changedParts(started, typed);
  const clashing = changedParts(theirs, typed).filter((part) => mine.includes(part));
  form.reset(theirs);
  for (const part of clashing) form.setValue(part, get(typed, part), { shouldDirty: true });
  return changedParts(started, theirs).map((part) => ({
    part,
    value: get(theirs, part),
    clashes: clashing.includes(part),
  }));
}

interface ShopEditing {
  form: ShopForm;
  save(): void;
  saving: boolean;
  error: unknown;
  otherEdits: OtherEdit[];
}

export function useShopForm(info: ShopInfo): ShopEditing {
  const { t } = useWords();
  const { toast } = usePrompts();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(shopChangeSchema, toShopValues(info), toShopChange);
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const [change, { error, isLoading }] = shopInfoApi.useChangeShopInfoMutation();
  const [otherEdits, setOtherEdits] = useState<OtherEdit[]>([]);

  // The form opens on cached details, and takes newer ones as long as nothing is typed.
  useEffect(() => {
    if (!isDirty && info.version > form.getValues('version')) form.reset(toShopValues(info));
  }, [form, info, isDirty]);

  const save = form.handleSubmit(async (input) => {
    const reply = await change(input);
    if (reply.error) {
      const { data: current } = shopInfoSchema.safeParse(toFailure(reply.error).current);
      return current ? setOtherEdits(catchUp(form, current)) : showRefusedFields(form, reply.error);
    }
    // The notice and the shop's name travel with the prices.
    void dispatch(refreshPrices());
    toast(t('common.saved'));
    leave();
  });

  return { form, save, saving: isLoading, error, otherEdits };
}
