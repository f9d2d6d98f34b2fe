import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export const PROTECTION_STYLES = {
  protected: { tone: 'success', icon: ShieldCheck },
  exposed: { tone: 'warning', icon: ShieldAlert },
  waiting: { tone: 'muted', icon: Shield },
} as const;
