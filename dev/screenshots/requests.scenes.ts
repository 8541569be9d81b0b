import { defineScenes, type Scene } from './defineScenes';

const FIRESTORE_REQUESTS = '**/google.firestore.v1.Firestore/**';

/** The screens that a guest reads from the server, by scene name. */
const PATHS = {
  feed: '/',
  post: '/posts/post-first-sparring',
  calendar: '/tournaments',
  tournament: '/tournaments/tournament-live',
  gyms: '/gyms',
  gym: '/gyms/gym-gangnam',
  profile: '/members/boxerkim',
};

function createLoadingScene([name, path]: [string, string]): Scene {
  return {
    name,
    login: 'guest',
    path,
    arrange: (page) => page.route(FIRESTORE_REQUESTS, () => undefined),
    prepare: (page) => page.locator('[aria-busy=true]:visible').first().waitFor(),
  };
}

function createErrorScene([name, path]: [string, string]): Scene {
  return {
    name,
    login: 'guest',
    path,
    arrange: (page) => page.route(FIRESTORE_REQUESTS, (route) => route.abort()),
    prepare: (page) => page.getByRole('button', { name: '다시 시도' }).waitFor({ timeout: 45_000 }),
  };
}

defineScenes('loading', Object.entries(PATHS).map(createLoadingScene));
defineScenes('error', Object.entries(PATHS).map(createErrorScene));
