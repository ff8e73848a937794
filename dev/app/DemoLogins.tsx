import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { sendSignInCode } from '../../src/api/generated/auth';
import { Banner, Text, Touchable, tw } from '../../src/components';
import { ROLE_NAMES } from './roleNames';
import { signIn } from '../../src/store/sessionActions';
import { DEMO_MEMBERS } from '../demo/members';
import { requestSignInCode } from '../mail/readSignInCode';

/** One button a role. It signs in through the real routes, with the code that the mail catcher received. */
export function DemoLogins({ mailUrl }: { mailUrl: string }) {
  const login = useMutation({
    mutationFn: async (email: string) =>
      signIn(email, await requestSignInCode(mailUrl, email, () => sendSignInCode({ email }))),
  });
  return (
    <View style={tw`gap-2 border-t border-border pt-5`}>
      <Text variant="overline">Demo logins</Text>
      {login.error && <Banner tone="danger" message={login.error.message} isInset />}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {DEMO_MEMBERS.map(({ role, name, email }) => (
          <Touchable
            key={role}
            aria-label={`Sign in as ${ROLE_NAMES[role]}`}
            disabled={login.isPending}
            onPress={() => login.mutate(email)}
            style={tw`min-w-32 flex-1 rounded-card border border-primaryBorder px-3 py-2`}
          >
            <Text weight="medium" color="primary">
              {ROLE_NAMES[role]}
            </Text>
            <Text variant="secondary">{login.isPending && login.variables === email ? 'Signing in…' : name}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
