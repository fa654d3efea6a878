import { router } from 'expo-router';
import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import Screen from '@/components/layout/Screen';

import { useLicence } from '../data/licenceStore';

import Benefits from './Benefits';
import FigureBox from './FigureBox';
import Offer from './Offer';
import PendingOrder from './PendingOrder';
import RestoreForm from './RestoreForm';

export default function UpgradeScreen(): ReactElement {
  const { state, orderCode } = useLicence();
  return (
    <Screen title="Upgrade" scroll>
      <Benefits title={state === 'pro' ? 'Pro is unlocked' : 'Get more from your manual'}>
        {state === 'free' && <Offer />}
        {state === 'pending' && <PendingOrder />}
        {state === 'pro' && (
          <>
            <FigureBox
              figure={orderCode ?? ''}
              variant="title"
              caption="Your order code. Keep it to restore Pro on another device."
            />
            {router.canGoBack() && <Button label="Done" onPress={() => router.back()} />}
          </>
        )}
      </Benefits>
      {state !== 'pro' && <RestoreForm />}
    </Screen>
  );
}
