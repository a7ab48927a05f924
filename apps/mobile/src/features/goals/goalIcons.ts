import Apple from "lucide-react-native/icons/apple";
import Bed from "lucide-react-native/icons/bed";
import Bike from "lucide-react-native/icons/bike";
import BookOpen from "lucide-react-native/icons/book-open";
import Brain from "lucide-react-native/icons/brain";
import Briefcase from "lucide-react-native/icons/briefcase";
import Camera from "lucide-react-native/icons/camera";
import ChefHat from "lucide-react-native/icons/chef-hat";
import Code from "lucide-react-native/icons/code";
import Coffee from "lucide-react-native/icons/coffee";
import Dog from "lucide-react-native/icons/dog";
import Droplet from "lucide-react-native/icons/droplet";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Flower2 from "lucide-react-native/icons/flower-2";
import Footprints from "lucide-react-native/icons/footprints";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Guitar from "lucide-react-native/icons/guitar";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import House from "lucide-react-native/icons/house";
import Languages from "lucide-react-native/icons/languages";
import Mic from "lucide-react-native/icons/mic";
import Moon from "lucide-react-native/icons/moon";
import Mountain from "lucide-react-native/icons/mountain";
import Music from "lucide-react-native/icons/music";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Palette from "lucide-react-native/icons/palette";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Phone from "lucide-react-native/icons/phone";
import Piano from "lucide-react-native/icons/piano";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import Pill from "lucide-react-native/icons/pill";
import Salad from "lucide-react-native/icons/salad";
import Sprout from "lucide-react-native/icons/sprout";
import Star from "lucide-react-native/icons/star";
import Sun from "lucide-react-native/icons/sun";
import Target from "lucide-react-native/icons/target";
import Timer from "lucide-react-native/icons/timer";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import WavesLadder from "lucide-react-native/icons/waves-ladder";
import type { IconComponent } from "../../components/Icon";

/** `name` is the value stored in `Goal.icon`. */
export const GOAL_ICONS: { name: string; label: string; icon: IconComponent }[] = [
  { name: "target", label: "Target", icon: Target },
  { name: "book-open", label: "Book", icon: BookOpen },
  { name: "footprints", label: "Footprints", icon: Footprints },
  { name: "guitar", label: "Guitar", icon: Guitar },
  { name: "droplet", label: "Water", icon: Droplet },
  { name: "flower-2", label: "Flower", icon: Flower2 },
  { name: "wallet", label: "Wallet", icon: Wallet },
  { name: "pencil-line", label: "Pencil", icon: PencilLine },
  { name: "dumbbell", label: "Dumbbell", icon: Dumbbell },
  { name: "bike", label: "Bike", icon: Bike },
  { name: "waves-ladder", label: "Swimming", icon: WavesLadder },
  { name: "heart-pulse", label: "Heart", icon: HeartPulse },
  { name: "moon", label: "Moon", icon: Moon },
  { name: "bed", label: "Bed", icon: Bed },
  { name: "apple", label: "Apple", icon: Apple },
  { name: "salad", label: "Salad", icon: Salad },
  { name: "coffee", label: "Coffee", icon: Coffee },
  { name: "pill", label: "Pill", icon: Pill },
  { name: "brain", label: "Brain", icon: Brain },
  { name: "graduation-cap", label: "Study", icon: GraduationCap },
  { name: "languages", label: "Languages", icon: Languages },
  { name: "code", label: "Code", icon: Code },
  { name: "palette", label: "Palette", icon: Palette },
  { name: "camera", label: "Camera", icon: Camera },
  { name: "music", label: "Music", icon: Music },
  { name: "mic", label: "Microphone", icon: Mic },
  { name: "piano", label: "Piano", icon: Piano },
  { name: "notebook-pen", label: "Notebook", icon: NotebookPen },
  { name: "sprout", label: "Sprout", icon: Sprout },
  { name: "sun", label: "Sun", icon: Sun },
  { name: "mountain", label: "Mountain", icon: Mountain },
  { name: "dog", label: "Dog", icon: Dog },
  { name: "house", label: "House", icon: House },
  { name: "briefcase", label: "Briefcase", icon: Briefcase },
  { name: "piggy-bank", label: "Savings", icon: PiggyBank },
  { name: "users", label: "People", icon: Users },
  { name: "phone", label: "Phone", icon: Phone },
  { name: "chef-hat", label: "Cooking", icon: ChefHat },
  { name: "timer", label: "Timer", icon: Timer },
  { name: "star", label: "Star", icon: Star },
];

export function getGoalIcon(name: string): IconComponent {
  return GOAL_ICONS.find((option) => option.name === name)?.icon ?? Target;
}
