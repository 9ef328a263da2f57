import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeScreen } from '../components/account/CodeScreen';
import { parseEmail } from '../lib/forms/textFields';

export default function VerifyRoute(): ReactElement {
  const email = parseEmail(String(useLocalSearchParams().email)).value;
  return email === undefined ? <Redirect href="/sign-in" /> : <CodeScreen email={email} />;
}
