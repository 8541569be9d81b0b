export { ReportQueueScreen as default } from '../../../components/moderation/console/ReportQueueScreen';
