import { IMAGE_MAX_BYTES, MAX_IMAGES } from '@gold-shop/core/catalogue/catalogue';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { failureText } from '../../components/failureText';
import { fieldErrorText } from '../../components/form/useSchemaForm';
import { ProductImage } from '../../components/product/ProductImage';
import { Button } from '../../components/ui/Button';
import { FieldMessage } from '../../components/ui/FieldFrame';
import { IconButton } from '../../components/ui/IconButton';
import { Tag } from '../../components/ui/Marks';
import { Panel } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import type { FailedUpload, ImageUploads } from './useImageUploads';
import type { ProductForm } from './useProductForm';

const LIMITS = { max: MAX_IMAGES, megabytes: IMAGE_MAX_BYTES / 2 ** 20 };
const LEAST_TILE_WIDTH = 3 * TOUCH_TARGET + 2;
const HOPELESS: FailedUpload['cause'][] = ['over_limit', 'too_large', 'image_unreadable'];

interface ImageTileProps {
  paths: string[];
  index: number;
  onChange(paths: string[]): void;
}

function ImageTile({ paths, index, onChange }: ImageTileProps): ReactElement {
  const { t } = useWords();
  const number = index + 1;
  const others = paths.filter((_, at) => at !== index);
  const moveTo = (to: number) => (): void =>
    onChange([...others.slice(0, to), ...paths.slice(index, number), ...others.slice(to)]);
  return (
    <>
      <ProductImage
        thumbnail
        path={paths[index]}
        label={t('productEdit.images.numbered', { number })}
        style={styles.picture}
      />
      {index === 0 && (
        <View style={styles.cover}>
          <Tag label={t('productEdit.images.cover')} />
        </View>
      )}
      <Row justify="space-between" style={styles.controls}>
        <IconButton
          bare
          icon="chevron-back"
          label={t('productEdit.images.earlier', { number })}
          disabled={index === 0}
          onPress={moveTo(index - 1)}
        />
        <IconButton
          bare
          icon="trash-outline"
          tone="down"
          label={t('productEdit.images.remove', { number })}
          onPress={() => onChange(others)}
        />
        <IconButton
          bare
          icon="chevron-forward"
          label={t('productEdit.images.later', { number })}
          disabled={number === paths.length}
          onPress={moveTo(index + 1)}
        />
      </Row>
    </>
  );
}

function UploadFailure({ photo, cause, uploads }: FailedUpload & { uploads: ImageUploads }): ReactElement {
  const words = useWords();
  const message =
    cause === 'over_limit' || cause === 'no_room'
      ? words.t(`productEdit.images.${cause}`, LIMITS)
      : failureText(words, { code: cause });
  return (
    <SpokenBanner mood="down" title={photo?.fileName ?? undefined} message={message}>
      {photo && !HOPELESS.includes(cause) && (
        <Button
          kind="link"
          icon="refresh"
          label={words.t('common.retry')}
          disabled={uploads.underWay.length > 0}
          onPress={() => void uploads.retry(photo)}
        />
      )}
    </SpokenBanner>
  );
}

interface ImageFieldsProps {
  form: ProductForm;
  uploads: ImageUploads;
  width: number;
}

export function ImageFields({ form, uploads, width }: ImageFieldsProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { field, fieldState } = useController({ control: form.control, name: 'images' });
  const paths = field.value;
  const columns = Math.max(1, Math.floor((width + SPACE.sm) / (LEAST_TILE_WIDTH + SPACE.sm)));
  const tile = { width: Math.floor((width + SPACE.sm) / columns - SPACE.sm) };

  // The server names one image only when it has been deleted, having lain unsaved for a day.
  const refused: FieldError | FieldError[] | undefined = fieldState.error;
  const error = Array.isArray(refused)
    ? t('productEdit.images.expired', { number: refused.findIndex(Boolean) + 1 })
    : fieldErrorText(words, refused);

  return (
    <Section title={t('productEdit.fields.images')}>
      {paths.length + uploads.underWay.length > 0 && (
        <Row wrap align="stretch">
          {paths.map((path, index) => (
            <Panel key={path} flush style={tile}>
              <ImageTile paths={paths} index={index} onChange={field.onChange} />
            </Panel>
          ))}
          {uploads.underWay.map(({ uri }, index) => {
            const percent = index === 0 ? Math.round(uploads.progress * 100) : 0;
            const label = t('productEdit.images.uploading', { percent });
            return (
              <Panel key={uri} flush accessible role="progressbar" aria-label={label} style={tile}>
                <Image source={{ uri }} accessibilityLabel="" style={[styles.picture, styles.faint]} />
                <Row justify="center" style={styles.controls}>
                  <Txt variant="label">{label}</Txt>
                </Row>
              </Panel>
            );
          })}
        </Row>
      )}
      {uploads.failed.map((failure, index) => (
        <UploadFailure key={index} {...failure} uploads={uploads} />
      ))}
      <Button
        small
        kind="outline"
        icon="images-outline"
        label={t('productEdit.images.add')}
        busy={uploads.underWay.length > 0}
        disabled={paths.length >= MAX_IMAGES}
        onPress={() => void uploads.choose()}
      />
      <FieldMessage error={error} hint={t('productEdit.images.note', LIMITS)} />
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 1 },
  faint: { opacity: 0.4 },
  cover: { position: 'absolute', top: SPACE.sm, left: SPACE.sm },
  controls: { minHeight: TOUCH_TARGET, gap: 0 },
});
