import { productInputSchema, type ProductInput, type StaffProduct } from '@gold-shop/core/catalogue/schemas';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { toFailure, type Failure } from '../../api/failure';
import { staffProductsApi } from '../../api/staffProducts';
import { showRefusedFields, useSchemaForm } from '../../components/form/useSchemaForm';
import { randomId } from '../../platform/randomId';
import { BLANK_DRAFT, draftOf, inputOf, savesAlike, type ProductDraft } from './productDraft';
import { rebaseDraft } from './productRebase';

export type ProductForm = UseFormReturn<ProductDraft, unknown, ProductInput>;

/** A save that met a sale or another edit: the product before and after, what was typed, and the two joined. */
export type Collision = Record<'base' | 'current' | 'typed' | 'merged', ProductDraft>;

interface ProductEditing {
  form: ProductForm;
  /** The record that the form's values were last brought in line with. */
  record?: StaffProduct;
  failure?: Failure;
  collision?: Collision;
  /** Resolves to whether the shop now has the product as typed. */
  send(input: ProductInput): Promise<boolean>;
}

const UNANSWERED: (Failure['code'] | undefined)[] = ['timeout', 'offline', 'unavailable'];

export function useProductForm(opened: StaffProduct | undefined): ProductEditing {
  const [record, setRecord] = useState(opened);
  const [newId] = useState(randomId);
  const [failure, setFailure] = useState<Failure>();
  const [collision, setCollision] = useState<Collision>();
  const [create] = staffProductsApi.useCreateProductMutation();
  const [change] = staffProductsApi.useChangeProductMutation();
  const base = record ? draftOf(record) : BLANK_DRAFT;
  const form = useSchemaForm(productInputSchema, base, inputOf);

  const rebaseOn = (latest: StaffProduct): void => {
    const drafts = { base, current: draftOf(latest), typed: structuredClone(form.getValues()) };
    const merged = rebaseDraft(drafts);
    form.reset(drafts.current);
    form.reset(merged, { keepDefaultValues: true });
    setRecord(latest);
    setCollision({ ...drafts, merged });
  };

  const send = async (input: ProductInput): Promise<boolean> => {
    setFailure(undefined);
    const { error } = await (record
      ? change({ ...input, id: record.id, version: record.version })
      : create({ ...input, id: newId }));
    if (!error) return true;

    const refusal = toFailure(error);
    const latest = refusal.current as StaffProduct | undefined;
    // The last try arrived after all, and only its answer was lost.
    if (latest && UNANSWERED.includes(failure?.code) && savesAlike(draftOf(latest), form.getValues()))
      return true;
    if (latest) rebaseOn(latest);
    else showRefusedFields(form, error);
    setFailure(refusal);
    return false;
  };

  return { form, record, failure, collision, send };
}
