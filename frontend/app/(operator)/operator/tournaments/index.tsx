export { OperatorTournamentsScreen as default } from '../../../../components/tournaments/operator/OperatorTournamentsScreen';
