import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

export interface PickedPhoto {
  uri: string;
  fileName?: string | null;
}

/** The system's own picker, which needs no permission. A browser's ignores `limit`. */
export async function pickPhotos(limit: number): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: limit,
    // The server cannot read HEIC. iOS turns it into JPEG only in this mode, Android only below full quality.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: 0.9,
  });
  return assets ?? [];
}

/** Expo's fetch reads a phone's file: address, as a browser's does a blob: one. */
export async function readPhoto({ uri }: PickedPhoto): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}
