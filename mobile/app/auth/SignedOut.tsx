export { SignInScreen as SignedOut } from './SignInScreen';
