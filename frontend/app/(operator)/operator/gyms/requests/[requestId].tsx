export { RequestReviewScreen as default } from '../../../../../components/gyms/operator/RequestReviewScreen';
