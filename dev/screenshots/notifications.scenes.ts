import { defineScenes } from './defineScenes';

defineScenes('notifications', [
  { name: 'list', login: 'member', path: '/notifications' },
  { name: 'empty', login: 'newcomer', path: '/notifications' },
  { name: 'guest', login: 'guest', path: '/notifications' },
]);
