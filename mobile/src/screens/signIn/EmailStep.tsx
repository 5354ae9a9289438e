import { codeRequestSchema } from '@gold-shop/core/accounts/schemas';
import { useState, type ReactElement } from 'react';
import { demoApi } from '../../api/demo';
import { isUnanswered, toFailure } from '../../api/failure';
import { FormText } from '../../components/form/FormFields';
import { showRefusedFields, useSchemaForm } from '../../components/form/useSchemaForm';
import { FailureBanner } from '../../components/Loaded';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { Column } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { useShopFacts } from '../../store/priceHooks';
import type { AskForCode } from './useCodeRequest';

interface EmailStepProps {
  email: string;
  askForCode: AskForCode;
  /** The reply was lost, but the e-mail came. */
  onHasCode(): void;
}

export function EmailStep({ email, askForCode, onHasCode }: EmailStepProps): ReactElement {
  const { t } = useWords();
  const form = useSchemaForm(codeRequestSchema, { email });
  const [error, setError] = useState<unknown>();
  const { data: demo } = demoApi.useDemoStatusQuery(undefined, { skip: !useShopFacts()?.demo });

  const submit = form.handleSubmit(async (request) => {
    setError(undefined);
    await askForCode(request.email).catch((failure: unknown) =>
      toFailure(failure).fields ? showRefusedFields(form, failure) : setError(failure),
    );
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
      <Button label={t('signIn.sendCode')} busy={form.formState.isSubmitting} onPress={submit} />
      {isUnanswered(error) && <Button kind="link" label={t('signIn.haveCode')} onPress={onHasCode} />}
      {demo && <Banner message={t('signIn.demoStaff', { email: demo.staffEmail })} />}
    </Column>
  );
}
