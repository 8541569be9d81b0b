export { TournamentCalendarScreen as default } from '../../components/tournaments/calendar/TournamentCalendarScreen';
