import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { displayPhone } from '@gold-shop/core/common/phone';
import { displayIban } from '@gold-shop/core/shop/iban';
import { dialUrl, mapSearchUrl } from '@gold-shop/core/shop/links';
import { WEEKDAYS, weekdayOf, type OpeningHours } from '@gold-shop/core/shop/openingHours';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useServerClock } from '../../api/serverClock';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Tag } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useDeviceActions } from '../../components/useDeviceActions';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';

export const hasContact = ({ iban, phones, address }: ShopInfo): boolean =>
  [iban, address, ...phones].some(Boolean);
export const hasHours = (hours: OpeningHours): boolean => Object.values(hours).some(Boolean);

export function ContactDetails({ info }: { info: ShopInfo }): ReactNode {
  const { t } = useWords();
  const { copy, openLink } = useDeviceActions();
  if (!hasContact(info)) return null;
  const { iban, phones, address } = info;
  return (
    <Section eyebrow={t('shop.contact')}>
      <Ledger>
        {iban ? (
          <LinkRow
            icon="card-outline"
            endIcon="copy-outline"
            label={displayIban(iban)}
            note={t('shop.copyIban')}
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

export function WeekHours({ hours }: { hours: OpeningHours }): ReactNode {
  const { t } = useWords();
  const today = useServerClock((now) => weekdayOf(istanbulDay(now)));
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
          const day = hours[weekday];
          const isToday = weekday === today;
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

const styles = StyleSheet.create({
  day: { minHeight: 40, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
