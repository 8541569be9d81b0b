export { OwnRequestsScreen as default } from '../../components/gyms/directory/OwnRequestsScreen';
