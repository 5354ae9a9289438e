import { verifyRequestSchema, type SignIn } from '@gold-shop/core/accounts/schemas';
import { useState, type ReactElement } from 'react';
import { authApi } from '../../api/auth';
import { demoApi } from '../../api/demo';
import { toFailure } from '../../api/failure';
import { FormText } from '../../components/form/FormFields';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { FailureBanner } from '../../components/Loaded';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { Column, Row } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { useShopFacts } from '../../store/priceHooks';
import type { PendingCode } from '../../store/session';
import { ResendButton } from './ResendButton';
import type { AskForCode } from './useCodeRequest';

interface CodeStepProps {
  sent: PendingCode;
  askForCode: AskForCode;
  onVerified(session: SignIn): Promise<void>;
  onOtherEmail(): void;
}

export function CodeStep({ sent, askForCode, onVerified, onOtherEmail }: CodeStepProps): ReactElement {
  const { email, challenge } = sent;
  const { t } = useWords();
  const { toast } = usePrompts();
  const form = useSchemaForm(verifyRequestSchema.pick({ code: true }), { code: '' });
  const [error, setError] = useState<unknown>();
  const [verifyCode] = authApi.useVerifyCodeMutation();
  const { data: demoMail } = demoApi.useDemoMailQuery(undefined, {
    skip: !useShopFacts()?.demo,
    pollingInterval: 2000,
  });
  const demoEmail = demoMail?.find((mail) => mail.to === email);

  const submit = form.handleSubmit(({ code }) => {
    setError(undefined);
    return verifyCode({ email, challenge, code }).unwrap().then(onVerified).catch(setError);
  });
  const resend = async (): Promise<boolean> => {
    setError(undefined);
    try {
      await askForCode(email);
    } catch (failure) {
      setError(failure);
      return false;
    }
    form.reset();
    toast(t('signIn.resent'));
    return true;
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
      {toFailure(error).triesLeft === 0 ? (
        <SpokenBanner mood="down" message={t('signIn.codeSpent')} />
      ) : (
        <FailureBanner error={error} />
      )}
      <Button label={t('signIn.verify')} busy={form.formState.isSubmitting} onPress={submit} />
      <Row wrap justify="space-between">
        <ResendButton onResend={resend} />
        <Button kind="link" label={t('signIn.otherEmail')} onPress={onOtherEmail} />
      </Row>
      {demoEmail && (
        <Banner icon="mail-outline" title={t('signIn.demoMailbox')} message={demoEmail.subject} />
      )}
    </Column>
  );
}
