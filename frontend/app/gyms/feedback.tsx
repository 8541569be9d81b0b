export { FeedbackScreen as default } from '../../components/gyms/feedback/FeedbackScreen';
