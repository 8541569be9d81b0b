export { MemberScreen as default } from '../../../components/profile/MemberScreen';
