import { gramsOf, totalOfLines } from '@gold-shop/core/catalogue/productPrice';
import type { Product } from '@gold-shop/core/catalogue/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GoodsChange } from '../../components/product/ChangedGoods';
import { ProductImage } from '../../components/product/ProductImage';
import { caratText, gramsText, lineName, sizeText } from '../../components/product/productWords';
import { usePieceStop } from '../../components/product/usePieceStop';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Tag } from '../../components/ui/Marks';
import { Panel } from '../../components/ui/Panel';
import { Column, Row } from '../../components/ui/Stack';
import { Stepper } from '../../components/ui/Stepper';
import { Touch } from '../../components/ui/Touch';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { quantityChanged, removalUndone, removedFromCart } from '../../store/cart';
import { useAppDispatch } from '../../store/hooks';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { FlagBanner } from './FlagBanner';
import { SizeSheet } from './SizeSheet';
import type { CheckedLine } from './useCheckedCart';

function ProductLink({ entry: { line, product, check, unitPrice } }: { entry: CheckedLine }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  return (
    <Touch
      disabled={product === null}
      onPress={() => navigation.navigate('Product', { productId: line.productId })}
      style={styles.product}
    >
      <ProductImage thumbnail path={product?.images[0]} style={styles.image} />
      <Column grow>
        <Txt variant="strong">{product?.name ?? line.name}</Txt>
        {product && unitPrice !== undefined && (
          <>
            <Txt variant="note" tone="secondary">
              {gramsText(words, gramsOf(product, check?.size))} · {caratText(words, product.purityMilli)}
            </Txt>
            <Txt variant="note" tone="secondary">
              {t('catalogue.cart.each', { price: format.lira(unitPrice) })}
            </Txt>
          </>
        )}
      </Column>
    </Touch>
  );
}

interface SizeRowProps {
  mm: number | null;
  /** Names the line for screen readers. */
  subject: string;
  /** Left out while the product's sizes are not known. */
  onChange?(): void;
}

function SizeRow({ mm, subject, onChange }: SizeRowProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const label = t('catalogue.cart.changeSize');
  return (
    <Row wrap style={[styles.size, { borderColor: usePalette().rule }]}>
      <Icon name="resize-outline" size={16} tone="secondary" />
      <Txt variant="value" style={styles.grow}>
        {mm === null ? t('catalogue.sizes.title') : sizeText(words, mm)}
      </Txt>
      {onChange && (
        <Button kind="link" label={label} spokenLabel={`${label}: ${subject}`} onPress={onChange} />
      )}
    </Row>
  );
}

function StopTag({ product, grams }: { product: Product; grams: number }): ReactNode {
  const { t } = useWords();
  return (
    usePieceStop(product, [grams]) && (
      <Tag mood="caution" icon="pause-circle-outline" label={t('catalogue.unorderable')} />
    )
  );
}

interface CartLineCardProps {
  entry: CheckedLine;
  index: number;
  /** Told when the quantity field starts or stops holding text that was refused. */
  onRefused(refused: boolean): void;
}

export function CartLineCard({ entry, index, onRefused }: CartLineCardProps): ReactElement {
  const { line, product, check, offered, unitPrice } = entry;
  const words = useWords();
  const { t, format } = words;
  const { toast } = usePrompts();
  const { down } = usePalette();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<{ sizeId: string | null }>();
  const name = product?.name ?? line.name;
  const mm = check?.size?.innerDiameterMm ?? line.innerDiameterMm;
  const subject = lineName(words, name, mm);
  const hasSizes = Boolean(product?.sizes.length);
  // Until the stock is known, the quantity can only go down.
  const most = check?.stock ?? line.qty;

  const setQuantity = (qty: number): void => void dispatch(quantityChanged({ ...line, qty }));
  const remove = (): void => {
    dispatch(removedFromCart(line));
    toast(t('catalogue.cart.removed', { name }), {
      action: { label: t('catalogue.undo'), onPress: () => dispatch(removalUndone({ line, index })) },
    });
  };

  return (
    <Panel style={[styles.card, check?.flag && { borderColor: down }]}>
      <Row gap="xs" align="flex-start">
        <ProductLink entry={entry} />
        <IconButton
          bare
          icon="trash-outline"
          tone="secondary"
          label={`${t('common.remove')}: ${subject}`}
          onPress={remove}
        />
      </Row>
      {(mm !== null || hasSizes) && (
        <SizeRow mm={mm} subject={subject} onChange={hasSizes ? () => setSheet(line) : undefined} />
      )}
      <FlagBanner entry={entry} onQuantity={setQuantity} onAlternative={(sizeId) => setSheet({ sizeId })} />
      {offered && <GoodsChange line={line} offered={offered} />}
      {product && offered && <StopTag product={product} grams={gramsOf(product, check?.size)} />}
      {most > 0 && (
        <Row wrap align="flex-start" justify="space-between">
          <Stepper
            label={`${t('common.quantity')}: ${subject}`}
            value={line.qty}
            max={most}
            onChange={setQuantity}
            onRefused={onRefused}
          />
          {unitPrice !== undefined && (
            <Txt variant="lead" style={styles.total}>
              {format.lira(totalOfLines([{ unitPrice, qty: line.qty }]))}
            </Txt>
          )}
        </Row>
      )}
      {line.qty === check?.stock && (
        <Txt variant="note" tone="secondary">
          {t('catalogue.cart.wholeStock')}
        </Txt>
      )}
      {sheet && product && (
        <SizeSheet line={line} product={product} sizeId={sheet.sizeId} onClose={() => setSheet(undefined)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
  total: { marginTop: SPACE.md },
  grow: { flexGrow: 1 },
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  image: { width: 68, height: 68, borderRadius: RADIUS.control },
  size: {
    minHeight: TOUCH_TARGET + 2,
    alignContent: 'center',
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
