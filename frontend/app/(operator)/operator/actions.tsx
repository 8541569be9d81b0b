export { ActionLogScreen as default } from '../../../components/moderation/console/ActionLogScreen';
