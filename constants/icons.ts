// Imported one by one: the package's index adds 1.9 MB to the app.
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Barcode from "lucide-react-native/icons/barcode";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Contact from "lucide-react-native/icons/contact";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import ExternalLink from "lucide-react-native/icons/external-link";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileCode from "lucide-react-native/icons/file-code";
import FileDown from "lucide-react-native/icons/file-down";
import FileText from "lucide-react-native/icons/file-text";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import Image from "lucide-react-native/icons/image";
import KeyRound from "lucide-react-native/icons/key-round";
import Link from "lucide-react-native/icons/link";
import List from "lucide-react-native/icons/list";
import ListChecks from "lucide-react-native/icons/list-checks";
import Mail from "lucide-react-native/icons/mail";
import MessageSquare from "lucide-react-native/icons/message-square";
import NotebookText from "lucide-react-native/icons/notebook-text";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import Plus from "lucide-react-native/icons/plus";
import QrCode from "lucide-react-native/icons/qr-code";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import ScanLine from "lucide-react-native/icons/scan-line";
import ScanText from "lucide-react-native/icons/scan-text";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Share2 from "lucide-react-native/icons/share-2";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Type from "lucide-react-native/icons/type";
import UserPlus from "lucide-react-native/icons/user-plus";
import Wifi from "lucide-react-native/icons/wifi";
import X from "lucide-react-native/icons/x";

export const icons = {
	ArrowDown,
	ArrowLeft,
	ArrowLeftRight,
	ArrowUp,
	Barcode,
	Camera,
	CameraOff,
	Check,
	ChevronDown,
	ChevronUp,
	Circle,
	CircleAlert,
	CircleCheck,
	Contact,
	Copy,
	Download,
	ExternalLink,
	Eye,
	EyeOff,
	FileCode,
	FileDown,
	FileText,
	Flashlight,
	FlashlightOff,
	Image,
	KeyRound,
	Link,
	List,
	ListChecks,
	Mail,
	MessageSquare,
	NotebookText,
	Pencil,
	Phone,
	Plus,
	QrCode,
	RotateCcw,
	ScanLine,
	ScanText,
	Search,
	Settings,
	Share2,
	ShieldCheck,
	Star,
	Trash,
	TriangleAlert,
	Type,
	UserPlus,
	Wifi,
	X,
};

export type IconName = keyof typeof icons;
