import { Nunito_500Medium } from "@expo-google-fonts/nunito/500Medium";
import { Nunito_500Medium_Italic } from "@expo-google-fonts/nunito/500Medium_Italic";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import KaTeX_Main from "katex/dist/fonts/KaTeX_Main-Regular.ttf";
import { face } from "./type";

export const fontFiles = {
  [face.regular]: Nunito_500Medium,
  [face.italic]: Nunito_500Medium_Italic,
  [face.bold]: Nunito_700Bold,
  [face.heavy]: Nunito_800ExtraBold,
  [face.symbols]: KaTeX_Main,
  ...Ionicons.font,
};
