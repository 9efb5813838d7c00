import { useRoute } from '@react-navigation/native';
import { useAppNavigation, type RouteName } from '../navigation/routes';
import { SETUP_STEPS } from '../stores/setupSteps';
import { hasLapsed } from '../stores/selectors';
import { useSaved } from './useStores';

/** Lets one screen serve as a step of setup, as a repair, and as a page under the dashboard. */
export function useSetupStep() {
  const navigation = useAppNavigation();
  const { name } = useRoute();
  const index = SETUP_STEPS.findIndex((step) => step === name);
  const inSetup = !useSaved((saved) => saved.setup.armed) && index >= 0;
  const exists = (route: RouteName) => navigation.getState().routeNames.includes(route);
  const underDashboard = exists('Dashboard');

  return {
    index,
    inSetup,
    underDashboard,
    readOnly: useSaved(hasLapsed) && underDashboard,
    moveOn() {
      const next = SETUP_STEPS[index + 1];
      if (underDashboard) navigation.popTo('Dashboard');
      // Where the next step is not in this stage, saving has already changed the stage.
      else if (next && exists(next)) navigation.navigate(next);
    },
  };
}
