import { codeRequestSchema } from '@gold-shop/core/accounts/schemas';
import type { ReactElement } from 'react';
import { authApi } from '../../api/auth';
import { demoApi } from '../../api/demo';
import { FormText } from '../../components/form/FormFields';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { FailureBanner } from '../../components/Loaded';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { Column } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { useShopFacts } from '../../store/priceHooks';
import type { SentCode } from './CodeStep';

export function EmailStep({ email, onSent }: { email: string; onSent(code: SentCode): void }): ReactElement {
  const { t, language } = useWords();
  const form = useSchemaForm(codeRequestSchema, { email });
  const [requestCode, { error, isLoading }] = authApi.useRequestCodeMutation();
  const { data: demo } = demoApi.useDemoStatusQuery(undefined, { skip: !useShopFacts()?.demo });

  const submit = form.handleSubmit(async (request) => {
    const { data } = await requestCode({ ...request, language });
    if (data) onSent({ email: request.email, challenge: data.challenge });
  });

  return (
    <Column gap="md">
      <FormText
        control={form.control}
        name="email"
        label={t('signIn.email')}
        autoFocus
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <FailureBanner error={error} />
      <Button label={t('signIn.sendCode')} busy={isLoading} onPress={submit} />
      {demo && <Banner message={t('signIn.demoStaff', { email: demo.staffEmail })} />}
    </Column>
  );
}
