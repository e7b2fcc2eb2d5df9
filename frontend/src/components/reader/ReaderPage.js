import { useState } from "react";
import { useAdapters } from "../../hooks/AppContext";
import { useReaderPage } from "../../hooks/useReaderPage";
import { ImageViewer } from "./ImageViewer";

/** The Reader's one web view. */
export const ReaderPage = ({ session, fontCss }) => {
    const { WebView } = useAdapters();
    const [zoomedImage, setZoomedImage] = useState(null);
    const webViewProps = useReaderPage({ session, fontCss, onOpenImage: setZoomedImage });

    return (
        <>
            <WebView {...webViewProps} />
            <ImageViewer image={zoomedImage} onClose={() => setZoomedImage(null)} />
        </>
    );
};
