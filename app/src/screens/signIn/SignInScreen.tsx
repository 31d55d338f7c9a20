import { type ReactElement, useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const [step, setStep] = useState({ email: '', isCodeSent: false });
  const { email, isCodeSent } = step;
  if (isCodeSent) {
    return <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })}
    />
  );
}
