export { PolicyScreen as default } from '../../components/moderation/settings/PolicyScreen';
