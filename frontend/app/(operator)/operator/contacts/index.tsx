export { ContactQueueScreen as default } from '../../../../components/moderation/console/ContactQueueScreen';
