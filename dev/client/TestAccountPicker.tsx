import type { AuthorizationGrant, Provider } from '@onetwo/domain/account/provider';
import type { ProviderAuthorizer } from '@onetwo/frontend/lib/ports';
import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { create } from 'zustand';
import { createFakeGrant } from '../fakes/providerGrant';
import { TEST_LOGINS } from '../seed/testLogins';

interface AuthorizationRequest {
  provider: Provider;
  resolve: (grant: AuthorizationGrant | null) => void;
}

const usePickerStore = create<{ request: AuthorizationRequest | null }>(() => ({ request: null }));

/** Opens `TestAccountPicker` in place of the provider's consent page. */
export const testAccountAuthorizer: ProviderAuthorizer = {
  authorize: (provider) =>
    new Promise((resolve) => usePickerStore.setState({ request: { provider, resolve } })),
};

function finishRequest({ provider, resolve }: AuthorizationRequest, subject: string | null): void {
  usePickerStore.setState({ request: null });
  resolve(subject === null ? null : createFakeGrant(provider, subject));
}

function createSubject(): string {
  return `new-${Date.now()}`;
}

function Choice(props: { title: string; description: string; onPress: () => void }): ReactElement {
  return (
    <Pressable role="button" aria-label={props.title} onPress={props.onPress} style={styles.choice}>
      <Text style={styles.title}>{props.title}</Text>
      <Text style={styles.description}>{props.description}</Text>
    </Pressable>
  );
}

export function TestAccountPicker(): ReactElement | null {
  const request = usePickerStore((state) => state.request);
  if (request === null) return null;
  return (
    <Modal onRequestClose={() => finishRequest(request, null)}>
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <Text style={styles.heading}>Test accounts for {request.provider}</Text>
        {TEST_LOGINS.map(({ uid, nickname, description }) => (
          <Choice
            key={uid}
            title={nickname}
            description={description}
            onPress={() => finishRequest(request, uid)}
          />
        ))}
        <Choice
          title="New account"
          description="Continues to sign-up"
          onPress={() => finishRequest(request, createSubject())}
        />
        <Choice
          title="Cancel"
          description="Refuses the consent page"
          onPress={() => finishRequest(request, null)}
        />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: '#F3F7F4' },
  content: { padding: 20, paddingTop: 72, gap: 8 },
  heading: { fontSize: 22, fontWeight: '800', color: '#16201A', marginBottom: 8 },
  choice: { padding: 14, borderRadius: 16, backgroundColor: '#FFFFFF', gap: 2 },
  title: { fontSize: 16, fontWeight: '700', color: '#16201A' },
  description: { fontSize: 13, color: '#5B6960' },
});
