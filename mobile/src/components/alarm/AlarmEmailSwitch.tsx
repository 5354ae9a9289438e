import type { ReactElement } from 'react';
import { authApi } from '../../api/auth';
import { useWords } from '../../i18n/useWords';
import { FailureBanner, Loaded } from '../Loaded';
import { SwitchRow } from '../ui/LedgerRows';
import { Ledger } from '../ui/Panel';
import { LedgerBones } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

export function AlarmEmailSwitch(): ReactElement {
  const { t } = useWords();
  const profile = authApi.useProfileQuery();
  const [changeProfile, { error }] = authApi.useChangeProfileMutation();
  return (
    <Column gap="sm">
      <Loaded query={profile} skeleton={<LedgerBones rows={1} />}>
        {({ alarmEmails }) => (
          <Ledger>
            <SwitchRow
              label={t('alarms.delivery.email')}
              note={t('alarms.delivery.emailNote')}
              value={alarmEmails}
              onChange={(wanted) => void changeProfile({ alarmEmails: wanted })}
            />
          </Ledger>
        )}
      </Loaded>
      {!profile.error && <FailureBanner error={error} />}
    </Column>
  );
}
