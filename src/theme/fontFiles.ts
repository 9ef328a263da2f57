import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import Feather from '@expo/vector-icons/Feather';

export const fontFiles = { Archivo_400Regular, Archivo_600SemiBold, Oswald_600SemiBold, ...Feather.font };
