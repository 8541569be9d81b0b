export { GymRequestScreen as default } from '../../components/gyms/forms/GymRequestScreen';
