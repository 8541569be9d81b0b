export { ContactAnswerScreen as default } from '../../../../components/moderation/console/ContactAnswerScreen';
