import { caratOf, goldPartOf } from '@gold-shop/core/catalogue/productPrice';
import { roundTo } from '@gold-shop/core/common/decimal';
import type { Language } from '@gold-shop/core/common/language';
import type { OrderStatus } from '@gold-shop/core/orders/orderStatus';
import Big from 'big.js';
import type { Cell } from '../spreadsheet/writer';
import type { ExportedLine } from './exportQuery';

type Words = Record<Language, string>;

const STATUS_WORDS: Record<OrderStatus | 'returned', Words> = {
  pending_payment: { tr: 'Ödeme bekliyor', en: 'Awaiting payment' },
  payment_failed: { tr: 'Ödeme alınamadı', en: 'Payment failed' },
  paid: { tr: 'Ödendi', en: 'Paid' },
  preparing: { tr: 'Hazırlanıyor', en: 'Preparing' },
  shipped: { tr: 'Kargoya verildi', en: 'Shipped' },
  delivered: { tr: 'Teslim edildi', en: 'Delivered' },
  cancelled: { tr: 'İptal edildi', en: 'Cancelled' },
  returned: { tr: 'İade alındı', en: 'Returned' },
};

const REFUND_WORDS: Record<'due' | 'done', Words> = {
  due: { tr: 'İade bekliyor', en: 'Refund due' },
  done: { tr: 'İade edildi', en: 'Refunded' },
};

const times = (each: number, qty: number): number => roundTo(new Big(each).times(qty), 4);

/** A sum of the whole line. It stands only in the period of the sale, so that no two periods count it. */
const sold = (line: ExportedLine, each: number | null): Cell =>
  line.soldInPeriod && each !== null ? times(each, line.qty) : null;

function statusOf({ status, returned }: ExportedLine, language?: Language): string {
  const shown = returned ? 'returned' : status;
  return language ? STATUS_WORDS[shown][language] : shown;
}

function refundStatusOf({ refund }: ExportedLine, language?: Language): Cell {
  if (refund === 'none') return null;
  const shown = refund === 'due' ? 'due' : 'done';
  return language ? REFUND_WORDS[shown][language] : shown;
}

/** The export's columns in order: each with its headings, and its cell for an order line. */
export const EXPORT_COLUMNS: Record<string, Words & { cell(line: ExportedLine, language?: Language): Cell }> =
  {
    orderedAt: { tr: 'Sipariş tarihi', en: 'Ordered', cell: (line) => line.createdAt },
    paidAt: { tr: 'Ödeme tarihi', en: 'Paid', cell: (line) => line.paidAt },
    orderNumber: { tr: 'Sipariş no', en: 'Order', cell: (line) => line.number },
    status: { tr: 'Durum', en: 'Status', cell: statusOf },
    buyer: { tr: 'Alıcı', en: 'Buyer', cell: ({ address }) => address?.fullName },
    email: { tr: 'E-posta', en: 'E-mail', cell: (line) => line.email },
    phone: { tr: 'Telefon', en: 'Phone', cell: ({ address }) => address?.phone },
    address: {
      tr: 'Adres',
      en: 'Address',
      cell: ({ address }) =>
        address && `${address.line.replace(/\s+/g, ' ')}, ${address.district} / ${address.city}`,
    },
    line: { tr: 'Kalem', en: 'Line', cell: (line) => line.position + 1 },
    code: { tr: 'Stok kodu', en: 'Stock code', cell: (line) => line.code },
    name: { tr: 'Ürün', en: 'Product', cell: (line) => line.name },
    innerDiameterMm: { tr: 'Ölçü (mm)', en: 'Size (mm)', cell: (line) => line.innerDiameterMm },
    grams: { tr: 'Birim gram', en: 'Grams each', cell: (line) => line.grams },
    carat: { tr: 'Ayar', en: 'Carat', cell: (line) => caratOf(line.purityMilli) },
    purityMilli: { tr: 'Milyem', en: 'Purity', cell: (line) => line.purityMilli },
    unitPrice: { tr: 'Birim fiyat (TL)', en: 'Price each (TRY)', cell: (line) => line.unitPrice },
    qty: { tr: 'Adet', en: 'Quantity', cell: (line) => line.qty },
    totalGrams: { tr: 'Toplam gram', en: 'Total grams', cell: (line) => sold(line, line.grams) },
    goldPart: {
      tr: 'Altın bedeli (TL)',
      en: 'Gold part (TRY)',
      cell: (line) =>
        sold(
          line,
          line.laborFeeTry === null ? null : goldPartOf(line.unitPrice, { laborFeeTry: line.laborFeeTry }),
        ),
    },
    laborFee: { tr: 'İşçilik (TL)', en: 'Labour fee (TRY)', cell: (line) => sold(line, line.laborFeeTry) },
    total: { tr: 'Tutar (TL)', en: 'Total (TRY)', cell: (line) => sold(line, line.unitPrice) },
    paymentRef: { tr: 'Banka referansı', en: 'Bank reference', cell: (line) => line.paymentRef },
    bankOrderId: { tr: 'Bankadaki sipariş no', en: 'Order id at the bank', cell: (line) => line.id },
    refundStatus: { tr: 'İade durumu', en: 'Refund status', cell: refundStatusOf },
    refundedAt: { tr: 'İade tarihi', en: 'Refunded', cell: (line) => line.refundedAt },
    refund: {
      tr: 'İade tutarı (TL)',
      en: 'Refund (TRY)',
      cell: (line) => (line.refundedInPeriod ? times(line.unitPrice, line.qty) : null),
    },
  };
