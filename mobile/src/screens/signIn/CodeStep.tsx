import { verifyRequestSchema, type SignIn } from '@gold-shop/core/accounts/schemas';
import { useState, type ReactElement } from 'react';
import { authApi } from '../../api/auth';
import { demoApi } from '../../api/demo';
import { FormText } from '../../components/form/FormFields';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { FailureBanner } from '../../components/Loaded';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { Column, Row } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { useShopFacts } from '../../store/priceHooks';

export interface SentCode {
  email: string;
  challenge: string;
}

interface CodeStepProps {
  sent: SentCode;
  onResent(code: SentCode): void;
  onVerified(session: SignIn): Promise<void>;
  onOtherEmail(): void;
}

export function CodeStep({ sent, onResent, onVerified, onOtherEmail }: CodeStepProps): ReactElement {
  const { t, language } = useWords();
  const { toast } = usePrompts();
  const form = useSchemaForm(verifyRequestSchema.pick({ code: true }), { code: '' });
  const [error, setError] = useState<unknown>();
  const [verifyCode] = authApi.useVerifyCodeMutation();
  const [requestCode, resending] = authApi.useRequestCodeMutation();
  const { data: demoMail } = demoApi.useDemoMailQuery(undefined, {
    skip: !useShopFacts()?.demo,
    pollingInterval: 2000,
  });
  const demoEmail = demoMail?.find((mail) => mail.to === sent.email);

  const submit = form.handleSubmit(({ code }) => {
    setError(undefined);
    return verifyCode({ ...sent, code })
      .unwrap()
      .then(onVerified)
      .catch(setError);
  });
  const resend = async (): Promise<void> => {
    const reply = await requestCode({ ...sent, language });
    setError(reply.error);
    if (!reply.data) return;
    form.reset();
    onResent({ ...sent, ...reply.data });
    toast(t('signIn.resent'));
  };

  return (
    <Column gap="md">
      <FormText
        control={form.control}
        name="code"
        label={t('signIn.code')}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        onSubmitEditing={() => void submit()}
        style={{ fontSize: 28, letterSpacing: 8 }}
      />
      <FailureBanner error={error} />
      <Button label={t('signIn.verify')} busy={form.formState.isSubmitting} onPress={submit} />
      <Row wrap justify="space-between">
        <Button kind="link" label={t('signIn.resend')} busy={resending.isLoading} onPress={resend} />
        <Button kind="link" label={t('signIn.otherEmail')} onPress={onOtherEmail} />
      </Row>
      {demoEmail && (
        <Banner icon="mail-outline" title={t('signIn.demoMailbox')} message={demoEmail.subject} />
      )}
    </Column>
  );
}
