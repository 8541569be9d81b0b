export { ContactFormScreen as default } from '../../../components/moderation/settings/ContactFormScreen';
