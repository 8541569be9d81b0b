export { ContactListScreen as default } from '../../../components/moderation/settings/ContactListScreen';
