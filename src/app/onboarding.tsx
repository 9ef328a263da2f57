export { OnboardingFlow as default } from '../components/onboarding/OnboardingFlow';
