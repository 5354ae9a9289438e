import { productInputSchema, type ProductInput, type StaffProduct } from '@gold-shop/core/catalogue/schemas';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { toFailure, type Failure } from '../../api/failure';
import { staffProductsApi } from '../../api/staffProducts';
import { useEditConflict, type ConflictState } from '../../components/form/useEditConflict';
import { showRefusedFields, useSchemaForm } from '../../components/form/useSchemaForm';
import { randomId } from '../../platform/randomId';
import { BLANK_DRAFT, copyOf, draftOf, inputOf, savesAlike, type ProductDraft } from './productDraft';
import { mergeDraft } from './productMerge';

export type ProductForm = UseFormReturn<ProductDraft, unknown, ProductInput>;

interface ProductEditing extends ConflictState<ProductDraft> {
  form: ProductForm;
  /** The product as it was when the form was opened or last merged. */
  record?: StaffProduct;
  failure?: Failure;
  /** Resolves to whether the shop now has the product as typed. */
  send(input: ProductInput): Promise<boolean>;
}

/** Edits `opened`, or else makes a new product, starting from a copy of `original` if there is one. */
export function useProductForm(opened?: StaffProduct, original?: StaffProduct): ProductEditing {
  const [record, setRecord] = useState(opened);
  const [newId] = useState(randomId);
  const [failure, setFailure] = useState<Failure>();
  const [create] = staffProductsApi.useCreateProductMutation();
  const [change] = staffProductsApi.useChangeProductMutation();
  const fresh = original ? copyOf(original) : BLANK_DRAFT;
  const base = record ? draftOf(record) : fresh;
  const form = useSchemaForm(productInputSchema, base, inputOf);
  const { conflict, scrollRef, mergeWith } = useEditConflict(form, mergeDraft);

  const send = async (input: ProductInput): Promise<boolean> => {
    setFailure(undefined);
    const { error } = await (record
      ? change({ ...input, id: record.id, version: record.version })
      : create({ ...input, id: newId }));
    if (!error) return true;

    const refusal = toFailure(error);
    const latest = refusal.current as StaffProduct | undefined;
    if (latest) {
      const [typed, current] = [form.getValues(), draftOf(latest)];
      // An attempt whose reply was lost, or a colleague, has saved just this.
      if (savesAlike(typed, current) && savesAlike(mergeDraft({ base, typed, current }), current))
        return true;
      mergeWith(current);
      setRecord(latest);
    } else showRefusedFields(form, error);
    setFailure(refusal);
    return false;
  };

  return { form, record, failure, conflict, scrollRef, send };
}
