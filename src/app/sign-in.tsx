export { SignInScreen as default } from '@/components/setup/SignInScreen';
