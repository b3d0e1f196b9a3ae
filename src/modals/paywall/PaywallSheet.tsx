import {useEffect} from 'react';

import {Notice} from '@/components/Notice';
import {Sheet} from '@/components/Sheet';
import {useIsPro} from '@/hooks/useIsPro';
import type {CloseSheet} from '@/hooks/usePresentSheet';
import {useServices} from '@/hooks/useServices';
import type {ProFeature} from '@/models/entitlement';

import {CheckoutSheet} from './CheckoutSheet';
import {ProBenefits} from './ProBenefits';

interface PaywallSheetProps {
  feature?: ProFeature;
  /** Receives true as soon as the entitlement is active, whatever activated it. */
  onClose: CloseSheet<boolean>;
}

export function PaywallSheet({feature, onClose}: PaywallSheetProps) {
  const {billing} = useServices();
  const isPro = useIsPro();
  useEffect(() => {
    if (isPro) {
      onClose(true);
    }
  }, [isPro, onClose]);

  const sheetProps = {
    title: 'Hearthpin Pro',
    onDismiss: onClose,
    children: <ProBenefits requestedFeature={feature} />,
  };
  if (!billing) {
    return (
      <Sheet
        {...sheetProps}
        footer={<Notice message="Purchases are not available in this build." />}
      />
    );
  }
  return <CheckoutSheet {...sheetProps} billing={billing} />;
}
