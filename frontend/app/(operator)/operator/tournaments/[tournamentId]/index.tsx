export { RingsideScreen as default } from '../../../../../components/tournaments/operator/RingsideScreen';
