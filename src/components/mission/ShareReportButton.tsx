import type { Mission } from '../../../domain';
import { Button, type ButtonProps } from '../ui';
import { useShareReport } from './useShareReport';

interface ShareReportButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  mission: Pick<Mission, 'id' | 'reference'>;
}

export function ShareReportButton({ mission, ...buttonProps }: ShareReportButtonProps) {
  return <Button {...useShareReport(mission)} {...buttonProps} />;
}
