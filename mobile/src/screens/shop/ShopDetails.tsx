import { addDays, istanbulDay } from '@gold-shop/core/common/istanbul';
import { displayPhone } from '@gold-shop/core/common/phone';
import { displayIban } from '@gold-shop/core/shop/iban';
import { dialUrl, mapSearchUrl } from '@gold-shop/core/shop/links';
import { closedSpans, hasHours, WEEKDAYS, weekdayOf, type Schedule } from '@gold-shop/core/shop/openingHours';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import { sellerFacts } from '@gold-shop/core/shop/seller';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useServerClock } from '../../api/serverClock';
import { spanText } from '../../components/shop/spanText';
import { LinkRow, ValueRow } from '../../components/ui/LedgerRows';
import { Tag } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useDeviceActions } from '../../components/useDeviceActions';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';

const CLOSED_DAYS_AHEAD = 60;

export const hasContact = ({ iban, phones, address }: ShopInfo): boolean =>
  [iban, address, ...phones].some(Boolean);

export function ContactDetails({ info }: { info: ShopInfo }): ReactNode {
  const { t } = useWords();
  const { copy, openLink } = useDeviceActions();
  if (!hasContact(info)) return null;
  const { iban, ibanHolder, phones, address } = info;
  const holder = ibanHolder && `${t('shop.holder', { name: ibanHolder })}\n`;
  return (
    <Section eyebrow={t('shop.contact')}>
      <Ledger>
        {iban ? (
          <LinkRow
            icon="card-outline"
            endIcon="copy-outline"
            label={displayIban(iban)}
            note={holder + t('shop.copyIban')}
            onPress={() => copy(iban)}
          />
        ) : null}
        {phones.map((phone) => (
          <LinkRow
            key={phone}
            icon="call-outline"
            label={displayPhone(phone)}
            note={t('shop.tapToCall')}
            onPress={() => openLink(dialUrl(phone))}
          />
        ))}
        {address ? (
          <LinkRow
            icon="location-outline"
            endIcon="open-outline"
            label={address}
            note={t('shop.openInMaps')}
            onPress={() => openLink(mapSearchUrl(address, Platform.OS))}
          />
        ) : null}
      </Ledger>
    </Section>
  );
}

export function WeekHours({ hours, closedDays }: Schedule): ReactNode {
  const { t } = useWords();
  const today = useServerClock(istanbulDay);
  if (!hasHours(hours)) return null;
  return (
    <Section
      eyebrow={t('shop.fields.hours')}
      aside={
        <Txt variant="note" tone="secondary">
          {t('shop.istanbulTime')}
        </Txt>
      }
    >
      <Ledger>
        {WEEKDAYS.map((weekday) => {
          const isToday = weekday === weekdayOf(today);
          const day = isToday && closedDays.includes(today) ? null : hours[weekday];
          return (
            <Row key={weekday} accessible style={styles.day}>
              <Row grow wrap>
                <Txt variant={isToday ? 'strong' : 'body'}>{t(`common.weekdays.${weekday}`)}</Txt>
                {isToday && <Tag label={t('shop.today')} />}
              </Row>
              <Txt variant={isToday ? 'strong' : 'value'} tone={day ? 'text' : 'secondary'}>
                {day ? t('shop.span', { ...day }) : t('shop.closed')}
              </Txt>
            </Row>
          );
        })}
      </Ledger>
    </Section>
  );
}

export function ComingClosedDays({ closedDays }: Pick<Schedule, 'closedDays'>): ReactNode {
  const words = useWords();
  const today = useServerClock(istanbulDay);
  const spans = closedSpans(closedDays, today).filter(
    ({ from }) => from <= addDays(today, CLOSED_DAYS_AHEAD),
  );
  if (spans.length === 0) return null;
  return (
    <Section eyebrow={words.t('shop.fields.closedDays')}>
      <Ledger>
        {spans.map((span) => (
          <Row key={span.from} style={styles.day}>
            <Txt>{spanText(words, span)}</Txt>
          </Row>
        ))}
      </Ledger>
    </Section>
  );
}

export function SellerDetails({ info }: { info: ShopInfo }): ReactNode {
  const { t, language } = useWords();
  const facts = sellerFacts(info, language);
  if (facts.length === 0) return null;
  return (
    <Section eyebrow={t('shop.seller')}>
      <Ledger>
        {facts.map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </Ledger>
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: 40, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
