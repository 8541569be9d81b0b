export { TournamentFormScreen as default } from '../../../../components/tournaments/operator/TournamentFormScreen';
