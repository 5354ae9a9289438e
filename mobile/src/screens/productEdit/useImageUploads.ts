import { IMAGE_MAX_BYTES, MAX_IMAGES } from '@gold-shop/core/catalogue/catalogue';
import { useState } from 'react';
import { toFailure, type Failure } from '../../api/failure';
import { staffProductsApi } from '../../api/staffProducts';
import { pickPhotos, readPhoto, type PickedPhoto } from '../../platform/photoLibrary';
import type { ProductForm } from './useProductForm';

export interface FailedUpload {
  /** Absent when the picker itself refused what was chosen. */
  photo?: PickedPhoto;
  cause: Failure['code'] | 'over_limit' | 'no_room';
}

export interface ImageUploads {
  /** The first is being sent; the others wait their turn. */
  underWay: PickedPhoto[];
  /** How much of the first has gone, from 0 to 1. */
  progress: number;
  failed: FailedUpload[];
  choose(): Promise<void>;
  retry(photo: PickedPhoto): Promise<void>;
}

/** Uploads photos one at a time, so they keep the order they were picked in, and adds each to the form. */
export function useImageUploads(form: ProductForm): ImageUploads {
  const [upload] = staffProductsApi.useUploadImageMutation();
  const [underWay, setUnderWay] = useState<PickedPhoto[]>([]);
  const [progress, setProgress] = useState(0);
  const [failed, setFailed] = useState<FailedUpload[]>([]);
  const room = (): number => MAX_IMAGES - form.getValues('images').length;

  const attach = async (photo: PickedPhoto): Promise<FailedUpload['cause'] | undefined> => {
    if (room() <= 0) return 'no_room';
    const bytes = await readPhoto(photo).catch(() => undefined);
    if (!bytes) return 'image_unreadable';
    if (bytes.byteLength > IMAGE_MAX_BYTES) return 'over_limit';
    const { data, error } = await upload({ bytes, onProgress: setProgress });
    if (!data) return toFailure(error).code;
    form.setValue('images', [...form.getValues('images'), data.path], { shouldDirty: true });
    return undefined;
  };

  const send = async (photos: PickedPhoto[]): Promise<void> => {
    for (const [index, photo] of photos.entries()) {
      setUnderWay(photos.slice(index));
      setProgress(0);
      const cause = await attach(photo);
      if (cause) setFailed((earlier) => [...earlier, { photo, cause }]);
    }
    setUnderWay([]);
  };

  return {
    underWay,
    progress,
    failed,
    async choose() {
      const photos = await pickPhotos(room()).catch(() => undefined);
      setFailed(photos ? [] : [{ cause: 'image_unreadable' }]);
      await send(photos ?? []);
    },
    retry(photo) {
      setFailed((earlier) => earlier.filter((failure) => failure.photo !== photo));
      return send([photo]);
    },
  };
}
