import type { ReactNode } from "react";
import { View } from "react-native";
import ErrorState from "../shared/ui/ErrorState";
import Logo from "../shared/ui/Logo";
import Spinner from "../shared/ui/Spinner";

interface SplashScreenProps {
  error: Error | null;
  onRetry(): void;
}

export default function SplashScreen({ error, onRetry }: SplashScreenProps): ReactNode {
  return (
    <View className="flex-1 items-center justify-center gap-4 bg-page p-4">
      <Logo size={96} />
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        // Outside the layout flow, so that the logo stays where the native splash screen drew it.
        <View className="absolute top-1/2 mt-12">
          <Spinner />
        </View>
      )}
    </View>
  );
}
