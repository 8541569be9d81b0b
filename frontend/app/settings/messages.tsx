export { MessagePolicyScreen as default } from '../../components/moderation/settings/MessagePolicyScreen';
