import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Code from 'lucide-react-native/icons/code';
import Download from 'lucide-react-native/icons/download';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { ROW_ICONS } from './rowIcons';

export const ICONS = {
  ...ROW_ICONS,
  arrowDown: ArrowDown,
  arrowUp: ArrowUp,
  ban: Ban,
  bell: Bell,
  briefcase: Briefcase,
  calendarDays: CalendarDays,
  camera: Camera,
  chartLine: ChartLine,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  circleAlert: CircleAlert,
  clipboardPaste: ClipboardPaste,
  clock: Clock,
  cloudUpload: CloudUpload,
  code: Code,
  download: Download,
  dumbbell: Dumbbell,
  ellipsis: Ellipsis,
  eye: Eye,
  eyeOff: EyeOff,
  fileText: FileText,
  flag: Flag,
  flame: Flame,
  globe: Globe,
  graduationCap: GraduationCap,
  heartHandshake: HeartHandshake,
  image: Image,
  info: Info,
  keyRound: KeyRound,
  lock: Lock,
  logOut: LogOut,
  mail: Mail,
  messageCircle: MessageCircle,
  minus: Minus,
  moon: Moon,
  pause: Pause,
  penLine: PenLine,
  play: Play,
  plus: Plus,
  search: Search,
  share: Share,
  shieldCheck: ShieldCheck,
  sparkles: Sparkles,
  square: Square,
  sun: Sun,
  target: Target,
  trash: Trash,
  user: User,
  userPlus: UserPlus,
  userX: UserX,
  users: Users,
  wifiOff: WifiOff,
  x: X,
};
