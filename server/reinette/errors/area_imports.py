"""Refusals of an imported file. None of them changes any data."""

from http import HTTPStatus

from reinette.errors.base import RefusalError
from reinette.language import LocalizedText


class ImportRunningError(RefusalError):
    code = "import_running"
    message = LocalizedText(
        en="Another import is running. Wait until it ends.",
        fr="Un autre import est en cours. Attendez qu’il se termine.",
    )


class ImportInterruptedError(RefusalError):
    code = "import_interrupted"
    message = LocalizedText(
        en="The import was interrupted. Load the file again.",
        fr="L’import a été interrompu. Chargez à nouveau le fichier.",
    )


class FileRefusalError(RefusalError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class FileTooLargeError(FileRefusalError):
    code = "file_too_large"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    message = LocalizedText(
        en="The file is above the limit of {limit_mb} MB. Use the extract for the Hautes-Alpes.",
        fr="Le fichier dépasse la limite de {limit_mb} Mo. Utilisez l’extrait des Hautes-Alpes.",
    )


class EmptyFileError(FileRefusalError):
    code = "file_empty"
    message = LocalizedText(
        en="The file holds no data.", fr="Le fichier ne contient aucune donnée."
    )


class TruncatedFileError(FileRefusalError):
    code = "file_truncated"
    message = LocalizedText(
        en="The file is truncated or damaged. Download it again.",
        fr="Le fichier est tronqué ou endommagé. Téléchargez-le à nouveau.",
    )


class TruncatedLineError(FileRefusalError):
    code = "line_truncated"
    message = LocalizedText(
        en="The file looks truncated: it ends in the middle of line {line}. Download it again, or "
        "end that line with a line break if it is complete.",
        fr="Le fichier semble tronqué : il s’arrête au milieu de la ligne {line}. Téléchargez-le à "
        "nouveau, ou terminez cette ligne par un retour à la ligne si elle est complète.",
    )


class UnreadableFileError(FileRefusalError):
    code = "file_unreadable"
    message = LocalizedText(
        en="The file is truncated, or is not {expected_format} ({cause}).",
        fr="Le fichier est tronqué, ou n’est pas au format {expected_format} ({cause}).",
    )


class FileEncodingError(FileRefusalError):
    code = "file_encoding"
    message = LocalizedText(
        en="The file is not UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”.",
        fr="Le fichier n’est pas du texte UTF-8. Dans un tableur, enregistrez-le en « CSV UTF-8 ».",
    )


class MissingColumnsError(FileRefusalError):
    code = "columns_missing"
    message = LocalizedText(
        en="The header lacks these columns: {columns}.",
        fr="Il manque ces colonnes dans l’en-tête : {columns}.",
    )


class DuplicateColumnError(FileRefusalError):
    code = "column_duplicated"
    message = LocalizedText(
        en="The header has the column “{column}” twice. Remove one.",
        fr="L’en-tête contient deux fois la colonne « {column} ». Supprimez-en une.",
    )


class ExtraCellsError(FileRefusalError):
    code = "extra_cells"
    message = LocalizedText(
        en="Line {line} has more cells than the header. Put quotes around values that contain "
        "“{delimiter}”.",
        fr="La ligne {line} a plus de cellules que l’en-tête. Mettez entre guillemets les valeurs "
        "qui contiennent « {delimiter} ».",
    )


class InvalidNumberError(FileRefusalError):
    code = "number_invalid"
    message = LocalizedText(
        en="Line {line}: “{value}” is not a valid value for the column {column}.",
        fr="Ligne {line} : « {value} » n’est pas une valeur valide pour la colonne {column}.",
    )


class MissingStopsError(FileRefusalError):
    code = "stops_missing"
    message = LocalizedText(
        en="This archive has no stops.txt, so it is not a GTFS feed. Save a spreadsheet as "
        "“CSV UTF-8”.",
        fr="Cette archive n’a pas de stops.txt : ce n’est pas un flux GTFS. Enregistrez un tableur "
        "en « CSV UTF-8 ».",
    )


class OtherRegionError(FileRefusalError):
    code = "other_region"
    message = LocalizedText(
        en="This file is for another region: it has nothing to load in the served area.",
        fr="Ce fichier concerne une autre région : il n’a rien à charger dans la zone desservie.",
    )


class NoUsableRowError(FileRefusalError):
    code = "no_usable_row"
    message = LocalizedText(
        en="No row in the served area has a name, a latitude and a longitude.",
        fr="Aucune ligne de la zone desservie n’a de nom, de latitude et de longitude.",
    )


class SwappedCoordinatesError(FileRefusalError):
    code = "coordinates_swapped"
    message = LocalizedText(
        en="Latitude and longitude are swapped. In the valley, latitude is about 44.9.",
        fr="La latitude et la longitude sont inversées. Dans la vallée, la latitude vaut 44,9.",
    )


class InvalidBoundaryError(FileRefusalError):
    code = "boundary_invalid"
    message = LocalizedText(
        en="The boundary of {commune} is not a polygon around that commune. Export the file in "
        "WGS 84 (EPSG:4326).",
        fr="La limite de {commune} n’est pas un polygone autour de cette commune. Exportez le "
        "fichier en WGS 84 (EPSG:4326).",
    )


class MissingInseeCodeError(FileRefusalError):
    code = "insee_code_missing"
    message = LocalizedText(
        en="No feature has an INSEE code in one of these properties: {properties}.",
        fr="Aucun objet n’a de code INSEE dans l’une de ces propriétés : {properties}.",
    )


class TooFewAddressesError(FileRefusalError):
    code = "too_few_addresses"
    message = LocalizedText(
        en="The file looks truncated: it has {new_count} addresses in {commune}, where "
        "{current_count} are loaded.",
        fr="Le fichier semble tronqué : il a {new_count} adresses à {commune}, contre "
        "{current_count} actuellement.",
    )


class PartialRoadNetworkError(FileRefusalError):
    code = "road_network_partial"
    message = LocalizedText(
        en="The roads in this file reach only {reached_count} of {total_count} meeting points. "
        "Use an extract that covers the whole valley.",
        fr="Les routes de ce fichier ne desservent que {reached_count} points de rendez-vous sur "
        "{total_count}. Utilisez un extrait qui couvre toute la vallée.",
    )
