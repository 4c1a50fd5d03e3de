import Ionicons from '@expo/vector-icons/Ionicons';
import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Asset } from 'expo-asset';

import type { FileService } from '@/services/types';
import { useServices } from '@/stores/ServicesContext';
import { fonts } from '@/theme';
import { fontAssets } from '@/theme/fontAssets';

import { readSkiaData } from './skiaFiles';

const MODULES_BY_FAMILY = {
  [fonts.regular]: fontAssets[fonts.regular],
  [fonts.bold]: fontAssets[fonts.bold],
  ...Ionicons.font,
};

async function loadFonts(files: FileService): Promise<SkTypefaceFontProvider> {
  const provider = Skia.TypefaceFontProvider.Make();
  const registrations = Object.entries(MODULES_BY_FAMILY).map(async ([family, moduleId]) => {
    const asset = await Asset.fromModule(moduleId).downloadAsync();
    const data = await readSkiaData(files, asset.localUri ?? asset.uri);
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`Skia could not read the font of family ${family}`);
    provider.registerFont(typeface, family);
  });
  await Promise.all(registrations);
  return provider;
}

/** Skia does not see the fonts that expo-font registers. They load once and stay. */
export function useCanvasFonts(): UseQueryResult<SkTypefaceFontProvider> {
  const { files } = useServices();
  return useQuery({
    queryKey: ['canvasFonts'],
    queryFn: () => loadFonts(files),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
