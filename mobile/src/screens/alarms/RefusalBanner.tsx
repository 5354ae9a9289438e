import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { toFailure } from '../../api/failure';
import { FailureBanner } from '../../components/Loaded';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { SPACE } from '../../theme/metrics';

interface RefusalBannerProps {
  error: unknown;
  /** Offered for a new alarm, whose twin is most often one that has fired. */
  onRetarget?(twinId: string): void;
}

/** Why the alarm was not saved, with the way forward. */
export function RefusalBanner({ error, onRetarget }: RefusalBannerProps): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation<RouteProps<'AlarmEdit'>['navigation']>();
  const { code, existingId } = toFailure(error);
  return (
    <FailureBanner error={error}>
      {code === 'alarm_limit' && (
        <Button kind="link" label={t('alarms.edit.seeAll')} onPress={() => navigation.push('Alarms')} />
      )}
      {existingId !== undefined && (
        <Row wrap style={{ rowGap: 0, columnGap: SPACE.gutter }}>
          <Button
            kind="link"
            label={t('alarms.edit.openTwin')}
            onPress={() => navigation.setParams({ alarmId: existingId })}
          />
          {onRetarget && (
            <Button
              kind="link"
              label={t('alarms.edit.retargetTwin')}
              onPress={() => onRetarget(existingId)}
            />
          )}
        </Row>
      )}
    </FailureBanner>
  );
}
