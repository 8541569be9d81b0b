export { OperatorGymsScreen as default } from '../../../../components/gyms/operator/OperatorGymsScreen';
