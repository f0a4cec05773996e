import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii } from '../../../styles';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconBadge } from '../../components/common/IconBadge';
import { Panel } from '../../components/common/Panel';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { useScannerPermission } from './useScannerPermission';

const VIEWFINDER_HEIGHT_RATIO = 0.38;
const COMPACT_VIEWFINDER_HEIGHT_RATIO = 0.28;
const CORNERS_SIZE_RATIO = 0.72;
const CORNERS_PATH =
  'M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78';

export function InviteScanner({ onScan }) {
  const permission = useScannerPermission();
  const isFocused = useIsFocused();

  if (!permission.isPending && !permission.isGranted) {
    return <CameraDeniedPanel permission={permission} />;
  }

  return (
    <>
      <ScreenIntro
        title="Scan the invite"
        message="In Kudojar on a parent's device, open Settings and tap Invite."
      />
      <Viewfinder isActive={permission.isGranted && isFocused} onScan={onScan} />
    </>
  );
}

function Viewfinder({ isActive, onScan }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { ScannerView } = useServices().platformAdapters.qrScanner;
  const { height: windowHeight, isShort } = useLayout();
  const height =
    windowHeight * (isShort ? COMPACT_VIEWFINDER_HEIGHT_RATIO : VIEWFINDER_HEIGHT_RATIO);
  const cornersSize = height * CORNERS_SIZE_RATIO;

  return (
    <View style={[styles.viewfinder, { height }]}>
      {isActive && <ScannerView onScan={onScan} style={StyleSheet.absoluteFill} />}
      <View accessible role="img" aria-label="Camera viewfinder" style={styles.corners}>
        <Svg width={cornersSize} height={cornersSize} viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

function CameraDeniedPanel({ permission }) {
  const { isShort } = useLayout();
  const { canAskAgain, requestAgain, openSettings } = permission;

  return (
    <Panel>
      <EmptyState
        isOnSurface
        illustration={!isShort && <IconBadge name="camera" size={72} />}
        title="Camera access is off"
        message="Turn it on to scan the invite, or paste the link below."
      >
        <Button
          label={canAskAgain ? 'Allow camera' : 'Open device settings'}
          variant="secondary"
          onPress={canAskAgain ? requestAgain : openSettings}
        />
      </EmptyState>
    </Panel>
  );
}

const useStyles = createStylesHook(colors => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.panel,
    backgroundColor: colors.mediaBackground,
  },
  corners: { pointerEvents: 'none' },
}));
