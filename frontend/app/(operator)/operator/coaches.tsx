export { OperatorCoachesScreen as default } from '../../../components/gyms/operator/OperatorCoachesScreen';
