import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createProviderAuthorizer } from '@onetwo/frontend/lib/adapters/providerAuthorizer';
import type { FirebaseClients } from '@onetwo/frontend/lib/ports';
import { createSignedUploadStore } from '@onetwo/frontend/services/media/signedUploadStore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { BackendAddresses, BackendMessage } from './productionBackend';

/** Starts the production Functions, and returns what connects the app's adapters to them. */
export async function startProductionBackend() {
  const child = fork(path.join(__dirname, 'productionBackend.ts'), {
    execArgv: ['--import', 'tsx'],
    env: process.env,
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const pushRequests: unknown[] = [];
  const { functionsUrl, environment } = await new Promise<BackendAddresses>((resolve, reject) => {
    child.on('exit', (code) => reject(new Error(`The backend exited with code ${code}`)));
    child.on('message', (message: BackendMessage) => {
      if ('addresses' in message) resolve(message.addresses);
      else pushRequests.push(message.pushRequest);
    });
  });

  const readProviderSettings = (suffix: string) => ({
    kakao: environment[`KAKAO_${suffix}`]!,
    naver: environment[`NAVER_${suffix}`]!,
    google: environment[`GOOGLE_${suffix}`]!,
    apple: environment[`APPLE_${suffix}`]!,
  });

  return {
    environment,
    pushRequests,
    /** Points `clients` at these Functions and returns the app's production adapters. */
    connectAdapters(clients: FirebaseClients) {
      const { hostname, port } = new URL(functionsUrl);
      connectFunctionsEmulator(clients.functions, hostname, Number(port));
      return {
        mediaStore: createSignedUploadStore(clients, environment.S3_BUCKET_URL!),
        providerAuthorizer: createProviderAuthorizer({
          callbackUrl: environment.AUTH_CALLBACK_URL!,
          issuers: readProviderSettings('ISSUER'),
          clientIds: readProviderSettings('CLIENT_ID'),
        }),
      };
    },
    async stop() {
      child.kill();
      await once(child, 'exit');
    },
  };
}

export type ProductionBackend = Awaited<ReturnType<typeof startProductionBackend>>;
